import { createInstance } from 'i18next';
import audit from './en/audit.json';
import clock from './en/clock.json';
import common from './en/common.json';
import hours from './en/hours.json';
import kiosk from './en/kiosk.json';
import myShifts from './en/myShifts.json';
import onSite from './en/onSite.json';
import openShifts from './en/openShifts.json';
import payroll from './en/payroll.json';
import planning from './en/planning.json';
import practice from './en/practice.json';
import printing from './en/printing.json';
import projects from './en/projects.json';
import proposals from './en/proposals.json';
import settings from './en/settings.json';
import setup from './en/setup.json';
import shell from './en/shell.json';
import signIn from './en/signIn.json';
import users from './en/users.json';

const translation = {
  audit,
  clock,
  common,
  hours,
  kiosk,
  myShifts,
  onSite,
  openShifts,
  payroll,
  planning,
  practice,
  printing,
  projects,
  proposals,
  settings,
  setup,
  shell,
  signIn,
  users,
};

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React renders strings as text, and print documents escape their own values.
  interpolation: { escapeValue: false },
});

/** Returns the text of `<file>.<key>` in src/i18n/en/. */
export const t = i18n.t.bind(i18n);
