import { RELEASE_1_1 } from '../../../support/fixtures';
import { server } from '../../../support/server';

test('a picture that was waiting to be removed leaves the store', async () => {
  const [url] = RELEASE_1_1.stored['jobs/postDeleted-1'].state.urls;
  server.pictures.add(url);
  await server.runJobs();
  expect(server.pictures).not.toContain(url);
});
