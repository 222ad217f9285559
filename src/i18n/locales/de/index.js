import account from './account';
import calendar from './calendar';
import common from './common';
import detail from './detail';
import form from './form';
import library from './library';
import reminders from './reminders';
import scan from './scan';
import settings from './settings';
import spreadsheet from './spreadsheet';
import thisMonth from './thisMonth';

export default {
  account,
  calendar,
  common,
  detail,
  form,
  library,
  reminders,
  scan,
  settings,
  spreadsheet,
  thisMonth,
};
