import type { ReactNode } from 'react';
import { Icon, ListRow, type ListRowProps } from '../../../../shared/ui';
import { useSetFolderMembership } from '../../model/folderQueries';
import type { FolderMembership } from '../../model/folderRepository';

type MembershipRowProps = FolderMembership & Pick<ListRowProps, 'title' | 'subtitle' | 'icon'>;

/** A checkbox that puts a song in a folder, or takes it out. */
export function MembershipRow({
  folderId,
  trackId,
  isMember,
  ...rowProps
}: MembershipRowProps): ReactNode {
  const { mutate: setMembership } = useSetFolderMembership();
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isMember}
      accessory={<Icon name={isMember ? 'checkbox-on' : 'checkbox'} />}
      onPress={() => setMembership({ folderId, trackId, isMember: !isMember })}
    />
  );
}
