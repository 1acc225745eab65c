import { appearance } from './appearance';
import { attachments } from './attachments';
import { backups } from './backups';
import { birthdays } from './birthdays';
import { calendar } from './calendar';
import { common } from './common';
import { contracts } from './contracts';
import { csv } from './csv';
import { dates } from './dates';
import { detail } from './detail';
import { editor } from './editor';
import { errors } from './errors';
import { home } from './home';
import { lists } from './lists';
import { lock } from './lock';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { phrase } from './phrase';
import { plus } from './plus';
import { reminder } from './reminder';
import { schedule } from './schedule';
import { settings } from './settings';
import { sharing } from './sharing';
import { templates } from './templates';
import { trash } from './trash';
import { widgets } from './widgets';

export const en = {
  appearance,
  attachments,
  backups,
  birthdays,
  calendar,
  common,
  contracts,
  csv,
  dates,
  detail,
  editor,
  errors,
  home,
  lists,
  lock,
  notifications,
  onboarding,
  phrase,
  plus,
  reminder,
  schedule,
  settings,
  sharing,
  templates,
  trash,
  widgets,
};
