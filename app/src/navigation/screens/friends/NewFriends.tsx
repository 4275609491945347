import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconLine} from 'src/components/ui/IconLine';
import {useAppSelector} from 'src/redux/hooks';

/** Everyone linked since this screen opened, by either side's code. */
export const NewFriends: FC = () => {
  const {t} = useTranslation();
  const {byId, fetchedAt} = useAppSelector(state => state.friends);
  const [before, setBefore] = useState(fetchedAt === null ? null : byId);
  if (!before && fetchedAt !== null) setBefore(byId);

  return Object.values(byId)
    .filter(({userId}) => before && !(userId in before))
    .map(({userId, displayName}) => (
      <IconLine
        key={userId}
        role="status"
        icon="checkmark-circle"
        color="safe"
        weight="500">
        {t('addFriend.joined', {name: displayName})}
      </IconLine>
    ));
};
