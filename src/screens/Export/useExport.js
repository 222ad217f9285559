import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useFormatters } from '../../context/FormattersProvider';
import { useServices } from '../../context/ServicesProvider';
import { useToday } from '../../context/TodayProvider';
import { useTask } from '../../hooks/useTask';
import { exportPackets, exportPlans } from '../../spreadsheet';
import {
  selectAllPackets,
  selectAllPlans,
  selectPacketEntities,
} from '../../store';

const writeFile = (kind, state, options) =>
  kind === 'packets'
    ? exportPackets(selectAllPackets(state), options)
    : exportPlans(selectAllPlans(state), selectPacketEntities(state), options);

/** `shareExport(kind)` opens the share sheet with the 'packets' or the 'plans'. */
export const useExport = () => {
  const { t } = useTranslation();
  const { crashReporter, fileSharer } = useServices();
  const formatters = useFormatters();
  const store = useStore();
  const today = useToday();
  const { task, runTask } = useTask();
  const [hasFailed, setHasFailed] = useState(false);

  const shareExport = kind =>
    runTask(kind, async onProgress => {
      setHasFailed(false);
      try {
        const options = { t, formatters, onProgress };
        const name = t(`spreadsheet.fileName.${kind}`);
        await fileSharer.shareFile({
          fileName: `sowshelf-${name}-${today}.csv`,
          mimeType: 'text/csv',
          text: await writeFile(kind, store.getState(), options),
        });
      } catch (error) {
        crashReporter.recordError(error);
        setHasFailed(true);
      }
    });

  return { task, hasFailed, shareExport };
};
