import BookOpen from 'lucide-react-native/icons/book-open';
import { lazy } from 'react';
import { gates } from '@desk/core/rules/permissions';
import { screen, section, type AppFeature } from '../../extend/feature';
import { ArticleScreen } from './article-screen';
import { holdArticles } from './held-articles';
import { InsertArticle } from './insert-article';
import { KnowledgeScreen } from './knowledge-screen';
import { articlePlace, editArticlePlace, historyPlace, knowledgePlace, newArticlePlace } from './places';
import { Suggestions } from './suggestions';

holdArticles();

const EditorScreen = lazy(() => import('./editor-screen'));
const within = knowledgePlace;
const forEditors = { within, gate: gates.editArticles };

export const articles: AppFeature = {
  sections: [
    section({
      place: knowledgePlace,
      title: 'Knowledge',
      icon: BookOpen,
      tab: true,
      beside: 'Choose an article to read',
      Component: KnowledgeScreen,
    }),
  ],
  screens: [
    screen({ place: newArticlePlace, title: 'New article', Component: EditorScreen, ...forEditors }),
    screen({ place: articlePlace, title: 'Article', Component: ArticleScreen, within }),
    screen({ place: editArticlePlace, title: 'Edit article', Component: EditorScreen, ...forEditors }),
    screen({
      place: historyPlace,
      title: 'History',
      Component: lazy(() => import('./history-screen')),
      ...forEditors,
    }),
  ],
  fills: { ticketFooter: Suggestions, composerTool: InsertArticle },
};
