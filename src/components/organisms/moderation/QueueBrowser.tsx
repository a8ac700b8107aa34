import React, { useState } from 'react'
import QueueList from './QueueList'
import type { QueueView } from '../../../services/network/moderation'
import RoundButton from '../../atoms/RoundButton'
import { SCREEN_PADDING } from '../../../theme/metrics'
import ScreenFrame from '../../molecules/ScreenFrame'
import SegmentedControl from '../../molecules/SegmentedControl'
import Stack from '../../atoms/Stack'
import StaleDataBanner from './StaleDataBanner'
import { StyleSheet } from 'react-native'
import { listOptions } from '../../../utils/labels'
import { useModerationQueue } from '../../../hooks/use-moderation-queue'
import { useNavigation } from '@react-navigation/native'

const VIEW_OPTIONS = listOptions<QueueView>({
    pending: 'To review',
    hidden: 'Hidden',
})

const QueueBrowser: React.FC = () => {
    const navigation = useNavigation()
    const [view, setView] = useState<QueueView>('pending')
    const queue = useModerationQueue(view)
    return (
        <ScreenFrame
            title="Moderation queue"
            isScrollable={false}
            onBack={navigation.goBack}
            headerAction={
                <RoundButton
                    icon="refresh"
                    label="Refresh the queue"
                    isDisabled={queue.isFetching}
                    onPress={queue.refetch}
                />
            }>
            <Stack style={styles.controls}>
                <SegmentedControl
                    label="Queue"
                    options={VIEW_OPTIONS}
                    value={view}
                    onChange={setView}
                />
                <StaleDataBanner query={queue} />
            </Stack>
            <QueueList key={view} view={view} queue={queue} />
        </ScreenFrame>
    )
}

const styles = StyleSheet.create({
    controls: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 12 },
})

export default QueueBrowser
