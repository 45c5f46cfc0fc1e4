import { createContext } from 'react';

/** Supplies the default `onSubmitEditing` of a form's text and number fields. */
export const SubmitOnEnterContext = createContext<(() => void) | undefined>(undefined);
