import { create } from 'zustand';

export interface Toast {
  message: string;
  tone: 'plain' | 'error';
}

export const useToast = create<{ toast?: Toast }>(() => ({}));

export const showToast = (message: string, tone: Toast['tone'] = 'plain'): void =>
  useToast.setState({ toast: { message, tone } });

export const hideToast = (): void => useToast.setState({ toast: undefined });
