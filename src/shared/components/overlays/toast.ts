import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { describeError } from '@/lib/errors';

interface Toast {
  message: string;
  isError: boolean;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

function show(toast: Toast): void {
  useToast.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showToast(message: string): void {
  show({ message, isError: false });
}

export function showError(error: unknown): void {
  show({ message: describeError(error), isError: true });
}
