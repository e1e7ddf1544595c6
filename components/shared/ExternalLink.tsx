import type { ReactNode } from 'react';

import { Button } from '@/components/ui';

import { openExternalUrl } from './openExternalUrl';

interface Props {
  label: string;
  url: string;
  icon?: string;
}

export function ExternalLink({
  label,
  url,
  icon = 'arrow-up-right-from-square',
}: Props): ReactNode {
  return (
    <Button
      role="link"
      variant="text"
      icon={icon}
      label={label}
      onPress={() => openExternalUrl(url)}
    />
  );
}
