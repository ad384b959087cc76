import type { ReactElement } from 'react';
import mapValues from 'lodash/mapValues';
import { type SetupChoices, setupRoutes } from '@lending/core';
import { MaybeSaved } from '@/components/access/MaybeSaved';
import { NewPasswordField } from '@/components/access/NewPasswordField';
import { EmptyState, Loaded, Notice, Page, Text } from '@/components/base';
import { optionNamed, PhoneField, SaveButton, SuggestField, TextField } from '@/components/form';
import { useGo } from '@/hooks/useGo';
import { useRead } from '@/hooks/useRead';
import { useRouteForm } from '@/hooks/useRouteForm';
import type { ScreenProps } from '@/navigation/screen';
import { ask } from '@/store/send';
import { startSession } from '@/store/session';

const BLANK = {
  organizationName: '',
  country: '',
  currency: '',
  timezone: '',
  branchName: 'Head office',
  branchCode: 'HQ',
  name: '',
  phone: '',
  email: '',
  password: '',
};

type Place = 'country' | 'currency' | 'timezone';

function SetupForm({ token, choices }: { token: string; choices: SetupChoices }): ReactElement {
  const go = useGo();
  const options = {
    country: choices.countries.map((country) => ({ ...country, value: country.code, label: country.name })),
    currency: choices.currencies.map(({ code, name }) => ({ value: code, label: `${name} (${code})` })),
    timezone: choices.timezones.map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') })),
  };
  const form = useRouteForm(setupRoutes.complete, {
    defaults: BLANK,
    extra: (typed) => ({
      token,
      ...mapValues(options, (list, place: Place) => optionNamed(list, typed[place])?.value ?? ''),
    }),
    // Nothing is read again, because the link is spent before the session has opened.
    deliver: (body) => ask(setupRoutes.complete, { body }),
    onSaved: (reply) => startSession(reply.token),
  });
  const { control } = form;

  function suggestFor(country: string): void {
    const usual = optionNamed(options.country, country);
    if (!usual) return;
    for (const place of ['currency', 'timezone'] as const) {
      const label = optionNamed(options[place], usual[place] ?? '')?.label ?? '';
      form.setValue(place, label, { shouldDirty: true, shouldValidate: label !== '' });
    }
  }

  return (
    <>
      <Text role="heading" aria-level={2} variant="figure">
        Your organization
      </Text>
      <TextField
        control={control}
        name="organizationName"
        label="Organization name"
        hint="Customers see it on every SMS."
      />
      <SuggestField
        control={control}
        name="country"
        label="Country"
        hint="Start typing, then choose."
        options={options.country}
        onChangeText={suggestFor}
      />
      <SuggestField
        control={control}
        name="currency"
        label="Currency"
        hint="It cannot be changed later."
        options={options.currency}
      />
      <SuggestField
        control={control}
        name="timezone"
        label="Time zone"
        hint="Type the nearest big city. Due dates follow it."
        options={options.timezone}
      />
      <TextField control={control} name="branchName" label="First branch" />
      <TextField control={control} name="branchCode" label="Branch code" autoCapitalize="characters" />
      <Text role="heading" aria-level={2} variant="figure">
        You, the administrator
      </Text>
      <TextField control={control} name="name" label="Your full name" autoComplete="name" />
      <PhoneField
        control={control}
        name="phone"
        label="Your phone number"
        hint="Check it well: your sign-in codes go here."
      />
      <TextField
        control={control}
        name="email"
        label="Your e-mail (optional)"
        inputMode="email"
        autoCapitalize="none"
      />
      <NewPasswordField control={control} name="password" onSubmit={form.submit} />
      <Notice
        tone="accent"
        icon="people"
        title="Lending takes two people"
        message="Nobody approves their own application. After this, add a loan officer or a manager under More, then Staff."
      />
      <MaybeSaved failure={form.failure} onSignIn={go.back} />
      <SaveButton form={form} label="Create and sign in" />
    </>
  );
}

export function SetupScreen({ route }: ScreenProps<'Setup'>): ReactElement {
  const go = useGo();
  const token = route.params?.token ?? 'missing';
  const choices = useRead(setupRoutes.choices, { query: { token } }, { pollMs: 0 });
  return (
    <Page title="Set up Lending">
      {choices.failure?.kind === 'refusal' && choices.failure.code === 'forbidden' ? (
        <EmptyState
          icon="link"
          title="Nothing to set up here"
          message={choices.failure.message}
          action={{ label: 'Go to sign in', onPress: go.back }}
        />
      ) : (
        <Loaded read={choices}>{(data) => <SetupForm token={token} choices={data} />}</Loaded>
      )}
    </Page>
  );
}
