import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Video from 'lucide-react-native/icons/video';
import { splitFileName } from '../../domain/files/paths';
import type { FileItem } from '../../domain/model/project';

export const FILE_ICONS = { photo: ImageIcon, video: Video, document: FileText };

/** "Photo", "Video", "PDF", or "Document" when the name has no extension. */
export function getFileTypeLabel({ kind, name }: FileItem): string {
  if (kind === 'photo') return 'Photo';
  if (kind === 'video') return 'Video';
  return splitFileName(name).extension.toUpperCase() || 'Document';
}
