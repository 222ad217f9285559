import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../context/FormattersProvider';
import { EMPTY_PACKET_FIELDS } from '../../utils/packets';
import { createFormResolver } from './formResolver';
import { toFormValues } from './formValues';

const getInitialFields = ({ packet, scan }) =>
  packet ?? {
    ...EMPTY_PACKET_FIELDS,
    type: null,
    ...scan?.fields,
    name: scan?.fields.name ?? '',
  };

/** Creates the form for a stored `packet`, a `scan` or, with neither, a new packet. */
export const usePacketForm = source => {
  const { t } = useTranslation();
  const currentFormatters = useFormatters();
  // A sync may change the packet or the units while the form is open; the text
  // in the form stays in the terms in which it was shown.
  const [initialFields] = useState(() => getInitialFields(source));
  const [formatters] = useState(currentFormatters);
  const form = useForm({
    defaultValues: toFormValues(initialFields, formatters),
    resolver: createFormResolver(initialFields, t, formatters),
  });
  return { form, initialFields, units: formatters.units };
};
