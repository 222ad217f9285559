import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useServices } from '../../context/ServicesProvider';
import { useToast } from '../../context/ToastProvider';
import { buildCalendarFile } from '../../planning/calendarFile';
import { getSowingTitle } from '../../planning/planText';
import { selectAllPlans, selectPacketById } from '../../store';
import { joinDetails } from '../../utils/text';

/** Returns the function that shares every plan as an iCalendar file. */
export const useSharePlans = () => {
  const { t } = useTranslation();
  const store = useStore();
  const showToast = useToast();
  const { crashReporter, fileSharer } = useServices();

  const sharePlans = async () => {
    const state = store.getState();
    const describePlan = plan => ({
      summary: getSowingTitle(plan, selectPacketById(state, plan.packetId), t),
      description: joinDetails([plan.quantity, plan.note]),
    });
    try {
      await fileSharer.shareFile({
        fileName: 'sowshelf.ics',
        mimeType: 'text/calendar',
        text: buildCalendarFile(selectAllPlans(state), {
          name: t('calendar.share.calendarName'),
          describePlan,
        }),
      });
    } catch (error) {
      crashReporter.recordError(error);
      showToast(t('calendar.share.failed'), [
        { label: t('common.tryAgain'), onPress: sharePlans },
      ]);
    }
  };

  return sharePlans;
};
