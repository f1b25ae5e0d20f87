import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Segmented } from '@/components/segmented';
import { Text } from '@/components/text';
import { distanceUnits, loadUnits } from '@/domain/units';
import { useServices } from '@/hooks/use-services';
import { useUnits } from '@/hooks/use-units';
import { EquipmentSection } from '@/screens/equipment/equipment-section';
import { PaidTierSection } from '@/screens/paywall/paid-tier-section';
import { savePreference } from '@/screens/shared/feedback';
import { SyncRow } from '@/screens/sync/sync-row';
import { ExportRow, ImportRow } from './csv-rows';

function UnitSettings(): ReactElement {
  const preference = useServices().units;
  const units = useUnits();
  return (
    <Card>
      <Row title="Load">
        <Segmented
          isRecessed
          label="Load unit"
          options={loadUnits}
          value={units.load}
          onChange={(load) => savePreference(preference, { ...units, load })}
        />
      </Row>
      <Row title="Distance">
        <Segmented
          isRecessed
          label="Distance unit"
          options={distanceUnits}
          value={units.distance}
          onChange={(distance) => savePreference(preference, { ...units, distance })}
        />
      </Row>
    </Card>
  );
}

export function SettingsScreen(): ReactElement {
  return (
    <Screen isTab title="Settings">
      <Section title="Default units">
        <UnitSettings />
      </Section>
      <EquipmentSection />
      <PaidTierSection />
      <Section title="Your data">
        <Card>
          <SyncRow />
          <ImportRow />
          <ExportRow />
        </Card>
        <Text preset="small">
          No account, ads or analytics. Your log stays on this device unless you turn on sync.
        </Text>
      </Section>
    </Screen>
  );
}
