import { useState, type ReactNode } from 'react';
import type { Article } from '@desk/core/model/article';
import { refusals } from '@desk/core/model/refusal';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { ArticleText } from './article-text';

interface Props {
  theirs: Article;
  saveMine: () => void;
  takeTheirs: () => void;
}

/** The other version has to be looked at before it can be saved over. */
export function Conflict({ theirs, saveMine, takeTheirs }: Props): ReactNode {
  const [reviewing, setReviewing] = useState(false);
  const closeAnd = (next?: () => void) => () => {
    setReviewing(false);
    next?.();
  };
  return (
    <>
      <Notice tone="error" message={refusals.changed.message}>
        <Button label="Review" look="quiet" onPress={() => setReviewing(true)} />
      </Notice>
      {reviewing && (
        <Sheet title="Their version" onClose={closeAnd()}>
          <ArticleText article={theirs} />
          <Text size="small" color="muted">
            Your text is still in the editor. Saving it replaces only the fields that you changed, and theirs
            stays in History.
          </Text>
          <Stack gap="s">
            <Button label="Save mine" look="primary" onPress={closeAnd(saveMine)} />
            <Button label="Take theirs" onPress={closeAnd(takeTheirs)} />
          </Stack>
        </Sheet>
      )}
    </>
  );
}
