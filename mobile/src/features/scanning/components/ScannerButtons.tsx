import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components';

import type { Scanner } from '../hooks/useScanner';

export function TorchButton({ scanner }: { scanner: Scanner }) {
  const { t } = useTranslation();
  const { torch, camera, typing } = scanner;
  if (typing || camera !== 'running_with_torch') return null;
  return (
    <IconButton
      icon={torch ? 'flashlight-off' : 'flashlight'}
      tone={torch ? 'warning' : undefined}
      label={t(torch ? 'scanning.torchOff' : 'scanning.torchOn')}
      onPress={() => scanner.setTorch(!torch)}
    />
  );
}

export function TypeCodeButton({ scanner }: { scanner: Scanner }) {
  const { t } = useTranslation();
  const { typing, blocked } = scanner;
  return (
    <Button
      variant="tonal"
      label={t(typing && !blocked ? 'scanning.useCamera' : 'scanning.typeCode')}
      onPress={() =>
        blocked
          ? scanner.field.current?.focus()
          : scanner.setPrefersTyping(!typing)
      }
    />
  );
}
