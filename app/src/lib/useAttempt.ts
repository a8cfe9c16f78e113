import { useToast } from 'heroui-native/toast';

/** Runs an action and says whether it worked. A failure shows as a toast, and the caller keeps its draft. */
export function useAttempt(): (action: () => unknown, failure?: string) => Promise<boolean> {
  const { toast } = useToast();
  return async (action, failure = 'Not saved') => {
    try {
      await action();
      return true;
    } catch (error) {
      const description = error instanceof Error ? error.message : undefined;
      toast.show({ variant: 'danger', label: failure, description, duration: 8000 });
      return false;
    }
  };
}
