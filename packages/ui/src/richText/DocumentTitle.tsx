import type { Art } from '@tableside/core/art';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Portrait } from '../art/index.ts';
import { Row, Text } from '../primitives/index.ts';

const styles = StyleSheet.create({ title: { flex: 1, minWidth: 0 } });

/** The heading of a document on a phone or tablet, with a portrait if `art` is given. */
export function DocumentTitle({ title, art }: { title: string; art?: Art | null }): ReactNode {
  return (
    <Row>
      <Text
        role="heading"
        variant="title"
        color="documentAccent"
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      {art && <Portrait art={art} size={48} />}
    </Row>
  );
}
