import { blankAlertForm, withAlertSwitched } from '@/domain/news/form';

const clerk = {
  groups: {
    band: { role: 'owner', officialFor: null },
    council: { role: 'editor', officialFor: '2422' },
    fireBrigade: { role: 'editor', officialFor: '2427' },
  },
};
const ownPost = {
  authorGroupId: null,
  municipalityId: '2421',
  visibility: 'groups',
  onWebsite: false,
};
const asAlert = (form) => withAlertSwitched({ ...form, alert: blankAlertForm(0) }, true, clerk);

test('an alert goes from an official group to its municipality and the public', () => {
  expect(asAlert(ownPost)).toMatchObject({
    authorGroupId: 'council',
    municipalityId: '2422',
    visibility: 'municipality',
    onWebsite: true,
  });
  const chosen = { authorGroupId: 'fireBrigade', municipalityId: '2427', visibility: 'region' };
  expect(asAlert(chosen)).toMatchObject(chosen);
});

test('switching it off brings the earlier author and readers back, also in a stored draft', () => {
  const draft = JSON.parse(JSON.stringify(asAlert(ownPost)));
  expect(withAlertSwitched(draft, false, clerk)).toMatchObject({
    ...ownPost,
    alert: { isOn: false },
  });
});
