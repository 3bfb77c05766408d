import { screen } from '@testing-library/react-native';
import { articleEndpoints } from '@desk/core/api/articles';
import { fill, openApp, startDesk, tap, typeInEditor } from '../../testing/phone';

it('writes an article, keeps the text through a conflict, and restores a version', async () => {
  const { ada } = await startDesk();
  const stored = async () => (await ada.call(articleEndpoints.listArticles, { query: {} })).items[0];
  await openApp(ada);
  await tap('Knowledge', 'tab');
  await screen.findByText('No articles yet');
  await tap('New article');
  await tap('Save');
  await screen.findByText('Title is required');
  await fill('Title', 'Change the roll');
  await typeInEditor('<p>Open the lid.</p>');
  await tap('Published', 'radio');
  await tap('Save');

  await tap('Edit');
  await screen.findByText('Edit article');
  await typeInEditor('<p>Lift the lid.</p>');
  await ada.call(articleEndpoints.editArticle, {
    params: await stored(),
    body: { version: 1, title: 'Theirs' },
  });
  await tap('Save');
  await screen.findByText('Changed by someone else');
  await tap('Review');
  await tap('Save mine');
  await screen.findByText('Lift the lid.');
  expect(await stored()).toMatchObject({
    title: 'Theirs',
    bodyHtml: '<p>Lift the lid.</p>',
    status: 'published',
  });

  await tap('History');
  await tap(/Version 1/);
  await tap('Restore this version');
  await screen.findByRole('button', { name: 'Edit' });
  expect(await stored()).toMatchObject({
    title: 'Change the roll',
    bodyHtml: '<p>Open the lid.</p>',
    version: 4,
  });
});

it('searches, and suggests an article on a ticket', async () => {
  const { ada } = await startDesk({ sampleData: true });
  await openApp(ada);
  await tap('Knowledge', 'tab');
  await fill('Search articles', 'zebra');
  await screen.findByText('No articles match');
  await tap('Tickets', 'tab');
  await tap(/Card reader will not connect, queue/);
  await tap('Suggested article: Card reader will not connect');
  await screen.findByText(/Hold the power key/);
});
