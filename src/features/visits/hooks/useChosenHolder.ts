import { create } from 'zustand';

const useChoice = create<{ holderId?: string }>(() => ({}));

/** The person last picked on the Visits tab, where a profile has several. */
export function useChosenHolderId(): string | undefined {
  return useChoice().holderId;
}

export function chooseHolder(holderId: string): void {
  useChoice.setState({ holderId });
}
