import {useEffect} from 'react';
import {useListAuthorsQuery} from 'data/api/rings';
import {useAppSelector} from 'data/redux/hooks';
import {selectAuthorId} from 'data/redux/selectors';
import {t} from 'i18n';

/** Returns a function that names one of `authorIds`. Events carry no names, so unknown ones are fetched. */
export function useAuthorNames(ringId: string, authorIds: string[]): (authorId: string) => string {
  const ownId = useAppSelector(state => selectAuthorId(state, ringId));
  const otherIds = authorIds.filter(id => id !== ownId);
  const {data: authors, refetch} = useListAuthorsQuery(ringId, {skip: otherIds.length === 0});
  const unknownIds = authors
    ? otherIds.filter(id => authors.every(author => author.id !== id)).join()
    : '';
  useEffect(() => {
    if (unknownIds !== '') {
      void refetch();
    }
  }, [unknownIds, refetch]);
  return authorId =>
    authorId === ownId
      ? t('common.you')
      : authors?.find(({id}) => id === authorId)?.displayName || t('ringLive.anotherScorer');
}
