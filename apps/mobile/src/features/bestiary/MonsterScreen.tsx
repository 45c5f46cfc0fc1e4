import { Screen, useWindowLayout } from '@tableside/ui/layout';
import { LoadingState } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import type { RootScreenProps } from '../../navigation/routes.ts';
import { BestiaryPanes } from './BestiaryScreen.tsx';
import { MissingMonster } from './MissingMonster.tsx';
import { MonsterEditorProvider } from './monsterEditor.tsx';
import { MonsterPage } from './MonsterPage.tsx';
import { useMonster } from './useMonster.ts';

function MonsterLayout({ route, navigation }: RootScreenProps<'Monster'>): ReactNode {
  const { monsterId } = route.params;
  const { isWide } = useWindowLayout();
  const monster = useMonster(monsterId);

  if (isWide) return <BestiaryPanes key={monsterId} initialMonsterId={monsterId} />;
  if (!monster) {
    return (
      <Screen title="Bestiary" onBack={navigation.goBack}>
        {monster === null ? <MissingMonster /> : <LoadingState />}
      </Screen>
    );
  }
  return (
    <MonsterPage
      key={monsterId}
      monster={monster}
      onBack={navigation.goBack}
      onOpenCopy={({ id }) => navigation.setParams({ monsterId: id })}
      onDeleted={navigation.goBack}
    />
  );
}

export function MonsterScreen(props: RootScreenProps<'Monster'>): ReactNode {
  return (
    <MonsterEditorProvider>
      <MonsterLayout {...props} />
    </MonsterEditorProvider>
  );
}
