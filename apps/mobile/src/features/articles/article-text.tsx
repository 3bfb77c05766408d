import type { ReactNode } from 'react';
import type { ArticleVersion } from '@desk/core/model/article';
import { useMembers } from '../../data/members';
import { formatMoment } from '../../ui/format';
import { Stack } from '../../ui/layout';
import { Mark } from '../../ui/marks';
import { RichText } from '../../ui/rich-text';
import { Text } from '../../ui/text';
import { ArticleMarks } from './article-row';

/** "Sam, 6 Jan, 10:00": who saved a version, and when. */
export function useByline(): (version: ArticleVersion) => string {
  const members = useMembers();
  return ({ editorUid, updatedAt }) =>
    [members.find(({ uid }) => uid === editorUid)?.displayName, formatMoment(updatedAt)]
      .filter(Boolean)
      .join(', ');
}

/** An article as it reads: now, or in an earlier version. */
export function ArticleText({ article, large }: { article: ArticleVersion; large?: boolean }): ReactNode {
  const byline = useByline();
  return (
    <Stack gap="l">
      <Stack gap="s">
        <Text size={large ? 'display' : 'title'} heading={2} selectable>
          {article.title}
        </Text>
        <ArticleMarks article={article}>
          <Mark label={byline(article)} />
        </ArticleMarks>
      </Stack>
      {article.bodyHtml ? (
        <RichText html={article.bodyHtml} />
      ) : (
        <Text color="muted">This article has no text yet.</Text>
      )}
    </Stack>
  );
}
