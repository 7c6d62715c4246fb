import { toast } from 'sonner-native';
import { useServices } from '@/context/app-services';

export function useSuccessFeedback(): (message: string) => void {
  const { haptics } = useServices();
  return (message) => {
    haptics.playSuccess();
    toast.success(message);
  };
}
