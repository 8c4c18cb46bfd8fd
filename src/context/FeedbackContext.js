import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);
export const SetToastClearancesContext = createContext(null);
export const ConfirmContext = createContext(null);

/** Returns `showToast({ message, actionLabel, onAction })`. */
export const useToast = () => useContext(ToastContext);

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel,
 * isDestructive })`, which resolves to true when the user confirms.
 */
export const useConfirm = () => useContext(ConfirmContext);
