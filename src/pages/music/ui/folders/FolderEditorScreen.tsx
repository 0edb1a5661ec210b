import { useState, type ReactNode } from 'react';
import { playbackLocales } from '../../../../features/play-audio';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import type { ScreenProps } from '../../../../shared/navigation';
import {
  Button,
  MessageState,
  NoResultsState,
  PagedList,
  QueryContent,
  Screen,
  SearchField,
} from '../../../../shared/ui';
import { musicLocales } from '../../locales';
import { useMemberIds } from '../../model/folderQueries';
import { useTracks } from '../../model/trackQueries';
import { MembershipRow } from './MembershipRow';

/** Chooses the songs of one folder. Each tick is saved at once. */
export default function FolderEditorScreen({
  navigation,
  route,
}: ScreenProps<'MusicFolderEditor'>): ReactNode {
  const { folderId } = route.params;
  const t = useTranslate(musicLocales);
  const tCommon = useTranslate(commonLocales);
  const tPlayback = useTranslate(playbackLocales);
  const [searchText, setSearchText] = useState('');
  const tracks = useTracks({ searchText }, 'title');

  return (
    <Screen
      title={t('chooseSongs')}
      layout="fullBleed"
      subheader={
        <SearchField label={t('searchMusic')} value={searchText} onChangeText={setSearchText} />
      }
      footer={<Button label={tCommon('done')} onPress={navigation.goBack} />}
    >
      <QueryContent query={useMemberIds(folderId)}>
        {memberIds => (
          <PagedList
            query={tracks}
            getKey={({ id }) => id}
            renderItem={({ id, title, artist }) => (
              <MembershipRow
                title={title}
                subtitle={artist ?? tPlayback('unknownArtist')}
                folderId={folderId}
                trackId={id}
                isMember={memberIds.includes(id)}
              />
            )}
            emptyState={
              searchText === '' ? (
                <MessageState icon="music-walkman-cassette" message={t('noSongs')} />
              ) : (
                <NoResultsState query={searchText} />
              )
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
