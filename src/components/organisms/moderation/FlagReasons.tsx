import IconLine from '../../molecules/IconLine'
import type { QueueEntry } from '../../../types/models'
import React from 'react'
import { formatFlagReasons } from '../../../utils/describe-queue-entry'

const FlagReasons: React.FC<Pick<QueueEntry, 'flags'>> = ({ flags }) =>
    formatFlagReasons(flags).map(reason => (
        <IconLine key={reason} icon="flag" color="error" text={reason} />
    ))

export default FlagReasons
