import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/ui/Banner';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { FieldLabel } from '../../components/ui/FieldLabel';
import { FieldMessage } from '../../components/ui/FieldMessage';
import { formatValidationError } from '../../localization/formatValidationError';
import { AUTH_TYPES } from '../../models/ActionButton';
import { buttonDraftSchema } from '../../models/buttonDraft';
import { commonStyles } from '../../styles/commonStyles';
import { DraftField } from './DraftField';
import { useDraftForm } from './EditorContext';
import { EditorPage } from './EditorPage';
import { SecretField } from './SecretField';

export function AuthenticationScreen() {
  const { t } = useTranslation();
  const { control, getValues } = useDraftForm();
  const { field: typeField } = useController({ control, name: 'auth.type' });
  const type = typeField.value;
  // The conflicting header row is on another screen, so its error is repeated here.
  const hasHeaderConflict = buttonDraftSchema
    .safeParse(getValues())
    .error?.issues.some(({ message }) => message === 'auth_header_conflict');

  return (
    <EditorPage title={t('auth.title')}>
      <View style={commonStyles.group}>
        <FieldLabel text={t('auth.typeLabel')} />
        <ChipGroup
          label={t('auth.typeLabel')}
          options={AUTH_TYPES}
          selectedOption={type}
          formatOption={(option) => t(`auth.type.${option}`)}
          onSelect={typeField.onChange}
        />
        <FieldMessage
          hint={type === 'none' ? undefined : t(`auth.hint.${type}`)}
          error={hasHeaderConflict ? formatValidationError(t, 'auth_header_conflict') : undefined}
        />
      </View>
      {type === 'none' && (
        <Banner
          icon="help-circle"
          colorKey="blue"
          title={t('auth.helpTitle')}
          messages={[t('auth.helpMessage')]}
        />
      )}
      {(type === 'basic' || type === 'digest') && (
        <>
          <DraftField
            isCode
            name="auth.username"
            nextName="auth.password"
            label={t('auth.username')}
          />
          <SecretField name="auth.password" label={t('auth.password')} />
        </>
      )}
      {type === 'bearer' && <SecretField name="auth.token" label={t('auth.token')} />}
    </EditorPage>
  );
}
