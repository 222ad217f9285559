import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { useFormatters } from '../../context/FormattersProvider';
import { useServices } from '../../context/ServicesProvider';
import { useToast } from '../../context/ToastProvider';
import { useTask } from '../../hooks/useTask';
import {
  checkFileSize,
  createPreviewEntries,
  DEFAULT_BATCH_SIZE,
  mapInBatches,
  readPackets,
  readTables,
  Refusal,
} from '../../spreadsheet';
import { createPackets, deletePackets, selectSettings } from '../../store';
import { selectPacketsByDuplicateKey } from '../../store/duplicateSelectors';

// Every write makes the Library sort all packets again, so only a fixed number
// of writes keeps the import linear.
const MAX_WRITE_COUNT = 8;

const writeInBatches = (items, writeBatch, onProgress) =>
  mapInBatches(
    items,
    writeBatch,
    onProgress,
    Math.max(DEFAULT_BATCH_SIZE, Math.ceil(items.length / MAX_WRITE_COUNT)),
  );

const INITIAL_STATE = {
  step: 'pick',
  fileName: null,
  refusal: null,
  tables: [],
  keepsUnmappedColumns: true,
  entries: [],
  problems: [],
  skipsDuplicates: true,
  importedIds: [],
};

/** The state and actions of the steps 'pick', 'columns', 'preview' and 'summary'. */
export const useImportFlow = () => {
  const { t } = useTranslation();
  const { crashReporter, documentPicker } = useServices();
  const { units } = useFormatters();
  const store = useStore();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { task, runTask } = useTask();
  const [state, setState] = useState(INITIAL_STATE);
  const update = changes => setState(current => ({ ...current, ...changes }));

  const readFile = file =>
    runTask('reading', async onProgress => {
      setState({ ...INITIAL_STATE, fileName: file.name });
      checkFileSize(file.byteCount);
      const tables = await readTables(
        await file.readBytes(),
        units,
        onProgress,
      );
      update({ step: 'columns', tables });
    });

  const chooseFile = async () => {
    try {
      const file = await documentPicker.pickDocument();
      if (file) {
        await readFile(file);
      }
    } catch (error) {
      if (error instanceof Refusal) {
        update({ refusal: error });
      } else {
        crashReporter.recordError(error);
        update({ refusal: { code: 'unavailable' } });
      }
    }
  };

  const showPreview = () =>
    runTask('checking', async onProgress => {
      const { packets, problems } = await readPackets(
        state.tables,
        state.keepsUnmappedColumns,
        onProgress,
      );
      const entries = createPreviewEntries(
        packets,
        selectPacketsByDuplicateKey(store.getState()),
        selectSettings(store.getState()),
      );
      update({ step: 'preview', entries, problems });
    });

  const importPackets = packets =>
    runTask('importing', async onProgress => {
      const importedIds = await writeInBatches(
        packets,
        batch => dispatch(createPackets(batch)),
        onProgress,
      );
      update({ step: 'summary', importedIds });
    });

  const undoImport = () =>
    runTask('undoing', async onProgress => {
      await writeInBatches(
        state.importedIds,
        batch => dispatch(deletePackets(batch)),
        onProgress,
      );
      update({ step: 'preview', importedIds: [] });
      showToast(t('spreadsheet.importUndone'));
    });

  const goToPreviousStep = () =>
    state.step === 'preview'
      ? update({ step: 'columns' })
      : setState(INITIAL_STATE);

  return {
    ...state,
    task,
    update,
    chooseFile,
    showPreview,
    importPackets,
    undoImport,
    goToPreviousStep,
  };
};
