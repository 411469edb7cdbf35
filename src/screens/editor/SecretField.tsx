import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/ui/IconButton';
import { iconSize } from '../../styles/tokens';
import { DraftField, type DraftFieldProps } from './DraftField';

export function SecretField(fieldProps: DraftFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <DraftField
      {...fieldProps}
      isCode
      secureTextEntry={!isRevealed}
      trailingAction={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'auth.hide' : 'auth.reveal')}
          color="secondaryText"
          size={iconSize.md}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
