import {
  DisplayNameSchema,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PASSPORT_COUNT,
  PhoneNumberSchema,
} from '@business-travel/domain/accounts';
import { OptionalInputSchema } from '@business-travel/domain/text';
import { union, without } from 'es-toolkit';
import BookUser from 'lucide-react-native/icons/book-user';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useFormatter } from '../../i18n';
import { useCurrentUser, useUpdateProfile } from '../../services';
import {
  Button,
  createFormResolver,
  FormScreen,
  FormTextField,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  navigateBack,
  SectionHeader,
  useAction,
  useDiscardGuard,
} from '../../ui';
import { CountryPicker } from '../pickers';

const ProfileFormSchema = v.object({
  displayName: DisplayNameSchema,
  phoneNumber: v.pipe(OptionalInputSchema, v.nullable(PhoneNumberSchema)),
  passportCountries: v.array(v.string()),
});

function PassportList({
  countryCodes,
  onChange,
}: {
  countryCodes: string[];
  onChange: (countryCodes: string[]) => void;
}): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { formatCountry } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListCard>
        {countryCodes.map((code) => (
          <ListRow
            key={code}
            leading={<IconTile icon={BookUser} tone="accent" />}
            title={formatCountry(code)}
            trailing={
              <IconButton
                icon={X}
                variant="plain"
                accessibilityLabel={t('common:actions.clearField', { label: formatCountry(code) })}
                onPress={() => onChange(without(countryCodes, code))}
              />
            }
          />
        ))}
        {countryCodes.length < MAX_PASSPORT_COUNT && (
          <ListRow
            leading={<IconTile icon={Plus} tone="textSecondary" />}
            title={t('profile.addPassport')}
            subtitle={t('profile.passportHint')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ListCard>
      {isPickerOpen && (
        <CountryPicker
          title={t('profile.addPassport')}
          onSelect={(code) => onChange(union(countryCodes, [code]))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const { displayName, phoneNumber, passportCountries } = useCurrentUser().profile;
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(ProfileFormSchema),
    defaultValues: { displayName, phoneNumber: phoneNumber ?? '', passportCountries },
  });
  const passports = useController({ control, name: 'passportCountries' }).field;
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const saveProfile = useAction(
    handleSubmit(async (changes) => {
      await updateProfile(changes);
      allowLeaving();
      navigateBack();
    }),
  );
  return (
    <FormScreen
      title={t('profile.title')}
      footer={
        <Button label={t('common:actions.save')} state={saveProfile.state} onPress={saveProfile.runAction} />
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth:fields.name')}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="phoneNumber"
        label={t('profile.phoneNumber')}
        inputMode="tel"
        autoComplete="tel"
      />
      <SectionHeader title={t('profile.passports')} />
      <PassportList countryCodes={passports.value} onChange={passports.onChange} />
    </FormScreen>
  );
}
