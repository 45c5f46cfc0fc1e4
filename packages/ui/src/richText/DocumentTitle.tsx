import type { Art } from '@tableside/core/art';
import type { ReactNode } from 'react';
import { Portrait } from '../art/index.ts';
import { commonStyles, Row, Text } from '../primitives/index.ts';

/** The heading of a document on a phone or tablet, with a portrait if `art` is given. */
export function DocumentTitle({ title, art }: { title: string; art?: Art | null }): ReactNode {
  return (
    <Row>
      <Text
        role="heading"
        variant="title"
        color="documentAccent"
        maxFontSizeMultiplier={1.4}
        style={commonStyles.fill}
      >
        {title}
      </Text>
      {art && <Portrait art={art} size={48} />}
    </Row>
  );
}
