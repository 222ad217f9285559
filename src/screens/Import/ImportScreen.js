import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import ColumnsStep from './ColumnsStep';
import PickStep from './PickStep';
import PreviewStep from './PreviewStep';
import StepIndicator from './StepIndicator';
import SummaryStep from './SummaryStep';
import TaskProgress from './TaskProgress';
import { useImportFlow } from './useImportFlow';

const COMPONENT_BY_STEP = {
  pick: PickStep,
  columns: ColumnsStep,
  preview: PreviewStep,
  summary: SummaryStep,
};

const ImportScreen = () => {
  const { t } = useTranslation();
  const flow = useImportFlow();
  const { step, task } = flow;
  const Step = COMPONENT_BY_STEP[step];

  // Back leads to the previous step, and waits for a write to the library.
  const hasPreviousStep = step === 'columns' || step === 'preview';
  usePreventRemove(hasPreviousStep || task?.name === 'undoing', () => {
    if (!task) {
      flow.goToPreviousStep();
    }
  });

  return (
    <Screen>
      <StackHeader title={t('spreadsheet.importTitle')}>
        <StepIndicator step={step} />
      </StackHeader>
      {task ? (
        <TaskProgress task={task} fileName={flow.fileName} />
      ) : (
        <Step flow={flow} />
      )}
    </Screen>
  );
};

export default ImportScreen;
