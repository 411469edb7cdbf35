import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import type { ButtonFields } from '../../models/ActionButton';
import { buttonDraftSchema, createDraft, type ButtonDraft } from '../../models/buttonDraft';

export function useButtonForm(initialFields: ButtonFields) {
  const form = useForm<ButtonDraft, unknown, ButtonFields>({
    defaultValues: createDraft(initialFields),
    resolver: zodResolver(buttonDraftSchema),
    // The first invalid field may be unmounted, so useRevealError moves the focus instead.
    shouldFocusError: false,
  });

  // A change to one field can resolve the error of another, such as the body type and the body.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ errors = {} }) => {
          const invalidNames = Object.keys(errors) as (keyof ButtonDraft)[];
          if (invalidNames.length > 0) {
            void form.trigger(invalidNames);
          }
        },
      }),
    [form],
  );

  return form;
}
