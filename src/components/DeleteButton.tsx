import Trash2 from 'lucide-react-native/icons/trash-2';
import { IconButton } from '../ui';

/** The delete action in an edit screen's header. */
export function DeleteButton({ noun, onPress }: { noun: string; onPress: () => void }) {
  return <IconButton icon={Trash2} label={`Delete ${noun}`} color="danger" onPress={onPress} />;
}
