import { PALETTE_IDS, type Art } from '@tableside/core/art';
import { Portrait } from '@tableside/ui/art';
import { Sheet } from '@tableside/ui/layout';
import { Button, commonStyles, Row, Section, Touchable } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { ImageImportButtons } from './ImageImportButtons.tsx';

const useStyles = createStyleHook(({ colors }) => ({
  option: { padding: 2, borderRadius: 32, borderWidth: 2, borderColor: 'transparent' },
  selected: { borderColor: colors.accent },
}));

interface PortraitOptionProps {
  label: string;
  art: Art;
  isSelected: boolean;
  onSelect: (art: Art) => void;
}

function PortraitOption({ label, art, isSelected, onSelect }: PortraitOptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label.replaceAll('-', ' ')}
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selected]}
      onPress={() => onSelect(art)}
    >
      <Portrait art={art} size={48} />
    </Touchable>
  );
}

interface PortraitPickerProps {
  art: Art;
  figures: readonly string[];
  onChange: (art: Art) => void;
}

/** Shows a portrait, with a sheet that replaces it with a photo or another figure and colour. */
export function PortraitPicker({ art, figures, onChange }: PortraitPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const hasFigure = art.imagePath === null;

  return (
    <Row wraps gap={12}>
      <Portrait art={art} size={64} />
      <Button isCompact label="Change portrait" icon={Pencil} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title="Portrait"
          leading={<Portrait art={art} size={44} />}
          footer={
            <Button label="Done" variant="primary" style={commonStyles.fill} onPress={closeSheet} />
          }
          onClose={closeSheet}
        >
          <ImageImportButtons
            usage="art"
            onImport={({ imagePath }) => onChange({ ...art, imagePath })}
          />
          <Section title="Figure">
            <Row wraps gap={4}>
              {figures.map((figure) => (
                <PortraitOption
                  key={figure}
                  label={figure}
                  art={{ ...art, figure, imagePath: null }}
                  isSelected={hasFigure && figure === art.figure}
                  onSelect={onChange}
                />
              ))}
            </Row>
          </Section>
          <Section title="Colour">
            <Row wraps gap={4}>
              {PALETTE_IDS.map((palette) => (
                <PortraitOption
                  key={palette}
                  label={palette}
                  art={{ ...art, palette, imagePath: null }}
                  isSelected={hasFigure && palette === art.palette}
                  onSelect={onChange}
                />
              ))}
            </Row>
          </Section>
        </Sheet>
      )}
    </Row>
  );
}
