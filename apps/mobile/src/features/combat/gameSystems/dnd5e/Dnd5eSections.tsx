import { performAction } from '@tableside/core/combat';
import {
  describeDefense,
  type Dnd5eCombatant,
  type Dnd5eResource,
} from '@tableside/core/gameSystems';
import { ListRow, Notice, Section } from '@tableside/ui/primitives';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { CountStepper } from '../../../../components/CountStepper.tsx';
import { useCombatCommand } from '../../useCombatCommand.ts';
import { DeathSaveSection } from './DeathSaveSection.tsx';

function describeRecharge({ recharge, maxCount }: Dnd5eResource): string {
  if (recharge === 'turn') return `Refills to ${maxCount} on its turn`;
  if (recharge === null) return `${maxCount} between rests`;
  return `Recharges on ${recharge === 6 ? 'a 6' : `${recharge}–6`}`;
}

export function Dnd5eSections({ combatant }: { combatant: Dnd5eCombatant }): ReactNode {
  const runAction = useCombatCommand(performAction);
  const { id, refType, hp, stats } = combatant;

  function saveResource({ name }: Dnd5eResource, remainingCount: number): void {
    runAction({ combatantIds: [id], action: { type: 'setResource', name, remainingCount } });
  }

  return (
    <>
      {refType === 'pc' && hp === 0 && <DeathSaveSection combatant={combatant} />}
      {stats.defenses.length > 0 && (
        <Notice icon={Shield} message={stats.defenses.map(describeDefense).join('. ')} />
      )}
      {stats.resources.length > 0 && (
        <Section title="Limited uses">
          {stats.resources.map((resource, index) => (
            <ListRow
              key={index}
              title={resource.name}
              subtitle={describeRecharge(resource)}
              actions={
                <CountStepper
                  label={resource.name}
                  count={resource.remainingCount}
                  max={resource.maxCount}
                  onChange={(count) => saveResource(resource, count)}
                />
              }
            />
          ))}
        </Section>
      )}
    </>
  );
}
