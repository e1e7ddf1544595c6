import type { ReactNode } from 'react';

import { Button, ListRow } from '@/components/ui';
import { useAdRemoval } from '@/hooks/billing/useAdRemoval';
import { useSettingsStore } from '@/stores/settingsStore';

import { SettingsSection } from './SettingsSection';

export function AdSettings(): ReactNode {
  const adsRemoved = useSettingsStore((settings) => settings.adsRemoved);
  const { price, purchase, restore } = useAdRemoval();
  const offer =
    price === undefined ? 'One payment, no more banners' : `${price} once, no more banners`;
  return (
    <SettingsSection title="Ads">
      <ListRow
        icon={adsRemoved ? 'check' : 'rectangle-ad'}
        tone={adsRemoved ? 'green' : 'orange'}
        title={adsRemoved ? 'Ads are removed' : offer}
        description="YouTube's own ads inside videos are not removed. Every learning feature is free either way."
      />
      {!adsRemoved && (
        <Button label="Remove ads" isBusy={purchase.isPending} onPress={() => purchase.mutate()} />
      )}
      <Button
        variant="text"
        label="Restore purchase"
        isBusy={restore.isPending}
        onPress={() => restore.mutate()}
      />
    </SettingsSection>
  );
}
