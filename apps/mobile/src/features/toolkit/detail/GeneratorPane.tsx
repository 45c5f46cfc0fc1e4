import { createDieRoller } from '@tableside/core/random';
import {
  changeVariant,
  createGeneratorHandout,
  getGeneratorSubject,
  rerollAll,
  rerollPart,
  runGenerator,
  type GeneratorEntry,
} from '@tableside/core/toolkit';
import { Pane, ScrollArea } from '@tableside/ui/layout';
import { Chip, Row } from '@tableside/ui/primitives';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../../hooks/index.ts';
import { useToolkitStore } from '../toolkitContext.tsx';
import { EntryFooter } from './EntryFooter.tsx';
import { ResultActions } from './ResultActions.tsx';
import { ResultParts } from './ResultParts.tsx';

const styles = StyleSheet.create({ variants: { rowGap: 0 } });

interface GeneratorPaneProps {
  entry: GeneratorEntry;
  onBack?: () => void;
}

export function GeneratorPane({ entry, onBack }: GeneratorPaneProps): ReactNode {
  const { id: entryId, content: generator } = entry;
  const rollDie = createDieRoller(useServices().random);
  const { generatorResults, setGeneratorResult } = useStore(useToolkitStore());
  const [initialResult] = useState(
    () => generatorResults[entryId] ?? runGenerator(generator, rollDie),
  );
  const result = generatorResults[entryId] ?? initialResult;
  useEffect(
    () => setGeneratorResult(entryId, initialResult),
    [setGeneratorResult, entryId, initialResult],
  );

  return (
    <Pane
      title={getGeneratorSubject(entry)}
      subtitle="Tap any part to reroll it"
      footer={
        <EntryFooter
          entry={entry}
          handout={createGeneratorHandout(entry, result)}
          rollAction={{
            label: 'Reroll all',
            onPress: () => setGeneratorResult(entryId, rerollAll(generator, result, rollDie)),
          }}
        />
      }
      onBack={onBack}
    >
      <ScrollArea gap={10}>
        {generator.variants && (
          <Row
            wraps
            gap={6}
            role="radiogroup"
            aria-label={generator.variants.label}
            style={styles.variants}
          >
            {generator.variants.names.map((name, index) => (
              <Chip
                key={name}
                role="radio"
                label={name}
                aria-checked={index === result.variantIndex}
                isSelected={index === result.variantIndex}
                onPress={() =>
                  setGeneratorResult(entryId, changeVariant(generator, result, index, rollDie))
                }
              />
            ))}
          </Row>
        )}
        <ResultParts
          result={result}
          onReroll={(label) =>
            setGeneratorResult(entryId, rerollPart(generator, result, label, rollDie))
          }
        />
        <ResultActions entry={entry} result={result} />
      </ScrollArea>
    </Pane>
  );
}
