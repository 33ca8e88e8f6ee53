import { isForGroups } from '../accounts/audiences';
import { momentText } from '../i18n/dates';
import type { PostDefinition } from '../postBase/definition';
import { refuseUnless } from '../refusal';
import { isOfficialAuthor, revisedAlert, stateOfAlert, type NewsPost } from './alert';
import { alertInput } from './calls';
import { alertFormOf, alertInputOf, blankAlertForm, type AlertForm } from './form';

const fields = { alert: alertInput.nullish() };

export const newsDefinition: PostDefinition<NewsPost, typeof fields, { alert: AlertForm }> = {
  fields,
  savedInput: ({ alert }) =>
    alert ? { alert: { endsAt: alert.endsAt, translation: alert.translation } } : {},
  mergedInput(versions, merge) {
    const field = merge.fieldsOf(versions);
    const endsAt = field('alertEnd', ({ alert }) => alert?.endsAt ?? null);
    const translation = field('translation', ({ alert }) => alert?.translation ?? null);
    return { alert: endsAt === null ? null : { endsAt, translation } };
  },
  blankForm: (now) => ({ alert: blankAlertForm(now) }),
  formOf: ({ alert }) => (alert ? { alert: alertFormOf(alert) } : {}),
  inputOf: ({ alert }) => (alert.isOn ? { alert: alertInputOf(alert) } : {}),
  isUrgent: ({ alert }) => alert.isOn,
  revise: ({ alert }, before, now) =>
    alert ? { alert: revisedAlert(alert, before?.alert, now) } : {},
  checkAddressing({ authorGroupId, municipalityId, visibility }, { input, before, user }) {
    if (!input.alert && !before?.alert) return;
    const isOfficial = isOfficialAuthor(user, { authorGroupId, municipalityId });
    refuseUnless(isOfficial && !isForGroups(visibility), 'notOfficial', 'alert.endsAt');
  },
  refusesSchedule({ alert }, before) {
    const isOn = alert && 'isOn' in alert ? alert.isOn : !!alert;
    return isOn || !!before?.alert;
  },
  texts: ({ alert }) =>
    alert?.translation ? [alert.translation.title, alert.translation.body] : [],
  publicDetails({ alert, title }, translator, now) {
    if (!alert) return {};
    const { t } = translator;
    const moment = momentText(translator, alert.endsAt, 'dayAndTime');
    const state = t(`official.${stateOfAlert(alert, now)}`, { moment });
    return alert.allClear
      ? { title: t('notices.alerts.allClear', { title }), facts: [state] }
      : { labels: [state], changesAt: alert.endsAt };
  },
  exported({ alert }) {
    if (!alert) return {};
    const { endsAt, allClear, translation } = alert;
    return { alert: { endsAt, allClear, translation } };
  },
};
