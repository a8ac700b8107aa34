import {
    areaActivated,
    areaDeleted,
    areaSaved,
} from '../../../store/slices/areas-slice'
import React from 'react'
import SavedItemSheet from '../SavedItemSheet'
import type { ScanArea } from '../../../types/geometry'
import { useAppDispatch } from '../../../hooks/use-app-store'
import { useNavigation } from '@react-navigation/native'

interface AreaOptionsSheetProps {
    area: ScanArea
    onClose: () => void
}

const AreaOptionsSheet: React.FC<AreaOptionsSheetProps> = ({
    area,
    onClose,
}) => {
    const dispatch = useAppDispatch()
    const navigation = useNavigation()
    return (
        <SavedItemSheet
            name={area.name}
            actions={[
                {
                    icon: area.active
                        ? 'close-circle-outline'
                        : 'check-circle-outline',
                    label: area.active ? 'Deactivate' : 'Activate',
                    onPress: () =>
                        dispatch(
                            areaActivated(area.active ? undefined : area.id),
                        ),
                },
                {
                    icon: 'vector-polygon',
                    label: 'Edit shape',
                    onPress: () =>
                        navigation.navigate('AreaEditor', { areaId: area.id }),
                },
            ]}
            deleteMessage={
                area.active
                    ? 'Scans will cover the radius around you again, and alerts will stop until you activate another area.'
                    : 'This can’t be undone.'
            }
            onRename={name => dispatch(areaSaved({ ...area, name }))}
            onDelete={() => dispatch(areaDeleted(area.id))}
            onClose={onClose}
        />
    )
}

export default AreaOptionsSheet
