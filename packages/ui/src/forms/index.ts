export * from './ChoiceField.tsx';
export * from './FormTextField.tsx';
export * from './NumberField.tsx';
export * from './SearchField.tsx';
export * from './submitOnEnter.ts';
export * from './SwitchRow.tsx';
