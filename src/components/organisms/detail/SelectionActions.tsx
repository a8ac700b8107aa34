import { useNavigation, useNavigationState } from '@react-navigation/native'
import FlagButton from './FlagButton'
import PillButton from '../../atoms/PillButton'
import React from 'react'
import RoundButton from '../../atoms/RoundButton'
import type { Selection } from '../../../store/selectors/selection-selectors'
import Stack from '../../atoms/Stack'
import { StyleSheet } from 'react-native'
import { useRouteHere } from '../../../hooks/use-route-here'
import { useShowOnMap } from '../../../hooks/use-show-on-map'

interface SelectionActionsProps extends Selection {
    onClose: () => void
}

const SelectionActions: React.FC<SelectionActionsProps> = ({
    report,
    place,
    onClose,
}) => {
    const navigation = useNavigation()
    const routeHere = useRouteHere()
    const showOnMap = useShowOnMap()
    const isMapTabOpen = useNavigationState(
        state => !state.routes[0].state?.index,
    )
    const target =
        (report?.type === 'gym' ? place : undefined) ?? report ?? place!

    const createClosingHandler = (action: () => void) => (): void => {
        onClose()
        action()
    }

    return (
        <Stack isRow isWrapping>
            {report?.type !== 'weather' && (
                <PillButton
                    label="Route here"
                    icon="walk"
                    onPress={createClosingHandler(() => routeHere(target.id))}
                    style={styles.button}
                />
            )}
            {!report?.isOwn && (
                <FlagButton
                    target={report ?? target}
                    variant="outlined"
                    style={styles.button}
                />
            )}
            {report?.isOwn && (
                <PillButton
                    label="My reports"
                    icon="pencil-outline"
                    variant="outlined"
                    onPress={createClosingHandler(() =>
                        navigation.navigate('MyReports'),
                    )}
                    style={styles.button}
                />
            )}
            {!isMapTabOpen && (
                <RoundButton
                    icon="map-outline"
                    label="Show on map"
                    isFloating
                    onPress={createClosingHandler(() => showOnMap(target))}
                />
            )}
        </Stack>
    )
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } })

export default SelectionActions
