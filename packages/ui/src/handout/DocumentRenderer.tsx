import type { PlayerHandout } from '@tableside/core/handouts';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { commonStyles } from '../primitives/index.ts';
import { DocumentTitle, Parchment, RichText } from '../richText/index.ts';
import { DocumentPage } from './DocumentPage.tsx';
import type { DocumentRendererProps } from './documentRendererContext.ts';

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 680, alignSelf: 'center', gap: 4, padding: 18 },
});

function ScrollingDocument({
  handout: { title, html, art },
}: {
  handout: PlayerHandout;
}): ReactNode {
  return (
    <Parchment role="article" aria-label={title} style={commonStyles.fill}>
      <ScrollView contentContainerStyle={styles.content}>
        <DocumentTitle title={title} art={art} />
        <RichText html={html} />
      </ScrollView>
    </Parchment>
  );
}

export const DocumentRenderer = memo(function DocumentRenderer({
  handout,
  isPaged,
}: DocumentRendererProps): ReactNode {
  return isPaged ? <DocumentPage handout={handout} /> : <ScrollingDocument handout={handout} />;
});
