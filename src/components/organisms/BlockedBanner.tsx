import { BLOCKED_MESSAGE } from '../../utils/api-errors'
import NoticeBanner from '../molecules/NoticeBanner'
import React from 'react'
import { useProfile } from '../../hooks/use-profile'

const BlockedBanner: React.FC = () =>
    useProfile().data?.isBlocked ? (
        <NoticeBanner
            icon="account-cancel-outline"
            isError
            message={BLOCKED_MESSAGE}
        />
    ) : null

export default BlockedBanner
