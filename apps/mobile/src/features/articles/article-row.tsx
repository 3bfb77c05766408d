import Folder from 'lucide-react-native/icons/folder';
import Globe from 'lucide-react-native/icons/globe';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Users from 'lucide-react-native/icons/users';
import type { ComponentProps, ReactNode } from 'react';
import type { Article, ArticleContent } from '@desk/core/model/article';
import { audienceOf, type Audience } from '@desk/core/rules/article-audience';
import { Inline } from '../../ui/layout';
import { Mark } from '../../ui/marks';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const audienceMarks: Record<Audience, ComponentProps<typeof Mark>> = {
  editors: { label: 'Draft', icon: PencilLine, color: 'note' },
  team: { label: 'Team only', icon: Users },
  customers: { label: 'Public', icon: Globe, color: 'accent' },
};

interface Props {
  article: Article;
  selected?: boolean;
  onPress: () => void;
}

export function ArticleRow({ article, selected, onPress }: Props): ReactNode {
  const borderColor = useColors().line;
  return (
    <Touchable
      ground={selected ? 'accentSoft' : undefined}
      onPress={onPress}
      style={{
        gap: space.xs,
        paddingHorizontal: space.l,
        paddingVertical: space.m,
        borderBottomWidth: 1,
        borderColor,
      }}
    >
      <Text strong numberOfLines={2}>
        {article.title}
      </Text>
      {article.excerpt !== '' && (
        <Text size="small" color="muted" numberOfLines={2}>
          {article.excerpt}
        </Text>
      )}
      <ArticleMarks article={article} />
    </Touchable>
  );
}

export function ArticleMarks({
  article,
  children,
}: {
  article: ArticleContent;
  children?: ReactNode;
}): ReactNode {
  return (
    <Inline gap="m" wrap style={{ rowGap: space.xs }}>
      <Mark {...audienceMarks[audienceOf(article)]} />
      {article.category !== '' && <Mark label={article.category} icon={Folder} />}
      {children}
    </Inline>
  );
}
