import { type AnswerOf, ApiError } from '@windoor/client';
import { setupInput } from '@windoor/contract';
import { Button } from '@windoor/web-ui/button';
import { cn } from '@windoor/web-ui/cn';
import { useState } from 'react';
import { CheckboxField, TextField } from '@/components/fields';
import { Form, Submit } from '@/components/form';
import { AccountFields, BLANK_ACCOUNT } from '@/features/account/account-fields';
import { EntryCard } from '@/features/shell/entry-card';
import { BLANK_STORE, StoreFields, storeForm } from '@/features/stores/store-fields';
import { api, setAccount } from '@/lib/api';
import { useT } from '@/lib/i18n';
import { useSchemaForm } from '@/lib/use-schema-form';

const STEPS = ['manufacturer', 'admin', 'store'] as const;
type Step = (typeof STEPS)[number];

const setupForm = setupInput.extend({ store: storeForm });

const BLANK_SETUP = {
  manufacturer: { name: '' },
  admin: BLANK_ACCOUNT,
  store: BLANK_STORE,
  starterCatalogue: true,
};

function stepAtFault(error: unknown): Step | undefined {
  const path = error instanceof ApiError ? error.problem.errors?.[0]?.path : undefined;
  return STEPS.find((step) => path?.startsWith(step));
}

interface SetupWizardProps {
  token: string;
  onDone: (result: AnswerOf<'completeSetup'>) => void;
}

export function SetupWizard({ token, onDone }: SetupWizardProps) {
  const t = useT();
  const [step, setStep] = useState<Step>('manufacturer');
  const { control, submit, trigger, getFieldState } = useSchemaForm(setupForm, BLANK_SETUP, {
    guard: true,
  });
  const index = STEPS.indexOf(step);
  const [previous, next] = [STEPS[index - 1], STEPS[index + 1]];

  const finish = submit(async (body) => {
    const result = await api.completeSetup({ params: { token }, body }).catch((error: unknown) => {
      setStep(stepAtFault(error) ?? step);
      throw error;
    });
    onDone(result);
    setAccount(result);
  });

  async function advance() {
    if (!next) await finish();
    else if (await trigger(step, { shouldFocus: true })) setStep(next);
  }

  /** Takes a message away as soon as its field is mended. */
  function recheck() {
    if (getFieldState(step).invalid) void trigger(step);
  }

  return (
    <EntryCard title={t(`shell.setup.${step}`)} description={t(`shell.setup.${step}Hint`)}>
      <div
        role="img"
        aria-label={t('shell.setup.progress', { step: index + 1, steps: STEPS.length })}
        className="flex gap-2"
      >
        {STEPS.map((name, position) => (
          <span
            key={name}
            className={cn(
              'h-1.5 flex-1 rounded-full',
              position > index ? 'bg-border' : 'bg-accent',
            )}
          />
        ))}
      </div>
      <Form onSubmit={advance} onChange={recheck}>
        {step === 'manufacturer' && (
          <>
            <TextField
              control={control}
              name="manufacturer.name"
              label={t('shell.setup.manufacturerName')}
              autoFocus
            />
            <CheckboxField
              control={control}
              name="starterCatalogue"
              label={t('shell.setup.starterCatalogue')}
            />
          </>
        )}
        {step === 'admin' && (
          <AccountFields control={control} pathOf={(field) => `admin.${field}` as const} />
        )}
        {step === 'store' && (
          <StoreFields control={control} pathOf={(field) => `store.${field}` as const} />
        )}
        <Submit control={control}>{t(next ? 'shell.setup.next' : 'shell.setup.finish')}</Submit>
        {previous && (
          <Button variant="ghost" onClick={() => setStep(previous)}>
            {t('common.back')}
          </Button>
        )}
      </Form>
    </EntryCard>
  );
}
