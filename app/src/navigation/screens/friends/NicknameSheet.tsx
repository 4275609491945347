import {DISPLAY_NAME_RULE} from '@safety/core';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {TextSheet} from 'src/components/sheets/TextSheet';
import {textProblemText} from 'src/helpers/errorText';
import {useAppDispatch, useAppSelector} from 'src/redux/hooks';
import {nicknameSet} from 'src/redux/nicknamesSlice';

const RULE = {...DISPLAY_NAME_RULE, optional: true};

export const NicknameSheet: FC<{userId: string; displayName: string}> = ({
  userId,
  displayName,
}) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const current = useAppSelector(state => state.nicknames.byUserId[userId]);
  return (
    <TextSheet
      title={t('friend.nickname')}
      help={t('friend.nicknameHelp', {name: displayName})}
      initial={current ?? ''}
      limit={RULE.max}
      problemOf={text => textProblemText(text, RULE)}
      save={async nickname => dispatch(nicknameSet({userId, nickname}))}
    />
  );
};
