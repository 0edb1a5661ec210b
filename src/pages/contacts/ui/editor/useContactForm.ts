import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useFormatter } from '../../../../shared/i18n';
import { generateId } from '../../../../shared/lib';
import { useAppNavigation } from '../../../../shared/navigation';
import { useDiscardGuard } from '../../../../shared/ui';
import { EMPTY_CONTACT, type Contact, type ContactFields } from '../../model/contact';
import { buildContactSchema } from '../../model/contactForm';
import { useSaveContact } from '../../model/contactQueries';

const NEW_CONTACT: ContactFields = { ...EMPTY_CONTACT, phones: [{ value: '', label: '' }] };

interface ContactForm {
  form: UseFormReturn<ContactFields>;
  submitForm: () => void;
  isSaving: boolean;
}

/** Edits `contact`, or a new one if it is undefined. Saving shows the contact's detail screen. */
export function useContactForm(contact: Contact | undefined): ContactForm {
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatter();
  const [contactId] = useState(() => contact?.id ?? generateId());
  const resolver = useMemo(() => zodResolver(buildContactSchema(formatNumber)), [formatNumber]);
  const form = useForm<ContactFields>({ defaultValues: contact ?? NEW_CONTACT, resolver });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const saving = useSaveContact();

  function closeEditor(): void {
    markSaved();
    if (contact) navigation.goBack();
    else navigation.replace('ContactDetail', { contactId });
  }

  const submitForm = form.handleSubmit(fields =>
    saving.mutate({ ...fields, id: contactId }, { onSuccess: closeEditor }),
  );
  return { form, submitForm, isSaving: saving.isPending };
}
