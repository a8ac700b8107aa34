import React, { useState } from 'react'
import {
    areaActivated,
    selectActiveArea,
    selectAreas,
} from '../../store/slices/areas-slice'
import { useAppDispatch, useAppSelector } from '../../hooks/use-app-store'
import AppText from '../../components/atoms/AppText'
import type { Appearance } from '../../theme/appearance'
import AreaCard from '../../components/organisms/areas/AreaCard'
import AreaOptionsSheet from '../../components/organisms/areas/AreaOptionsSheet'
import Icon from '../../components/atoms/Icon'
import { MARKER_COLORS } from '../../theme/colors'
import ObjectAvatar from '../../components/atoms/ObjectAvatar'
import PillButton from '../../components/atoms/PillButton'
import RoundButton from '../../components/atoms/RoundButton'
import ScreenFrame from '../../components/molecules/ScreenFrame'
import ShapeThumbnail from '../../components/molecules/ShapeThumbnail'
import StateMessage from '../../components/molecules/StateMessage'
import { StyleSheet } from 'react-native'
import TitledGroup from '../../components/molecules/TitledGroup'
import { describeShape } from '../../utils/describe-area'
import { getOutline } from '../../domain/geometry'
import { selectPosition } from '../../store/slices/session-slice'
import { selectUnits } from '../../store/slices/settings-slice'
import { useAppTheme } from '../../theme/themes'
import { useNavigation } from '@react-navigation/native'

const AROUND_ME_APPEARANCE: Appearance = {
    icon: 'crosshairs-gps',
    color: MARKER_COLORS.stop,
    shape: 'square',
}

const ScanAreasScreen: React.FC = () => {
    const navigation = useNavigation()
    const dispatch = useAppDispatch()
    const { palette } = useAppTheme()
    const areas = useAppSelector(selectAreas)
    const activeArea = useAppSelector(selectActiveArea)
    const units = useAppSelector(selectUnits)
    const hasPosition = useAppSelector(
        state => selectPosition(state) !== undefined,
    )
    const [menuAreaId, setMenuAreaId] = useState<string>()
    const menuArea = areas.find(area => area.id === menuAreaId)

    return (
        <ScreenFrame
            title="Scan areas"
            footer={
                <PillButton
                    label="New area"
                    icon="plus"
                    onPress={() => navigation.navigate('AreaEditor')}
                    style={styles.newButton}
                />
            }>
            <AppText color="textMuted">
                Scans and alerts use the active area.
            </AppText>
            <AreaCard
                title="Around me"
                subtitle={
                    hasPosition
                        ? 'Follows your location'
                        : 'No location, so it follows the map'
                }
                isActive={!activeArea}
                leading={<ObjectAvatar appearance={AROUND_ME_APPEARANCE} />}
                trailing={
                    <Icon
                        name={activeArea ? 'radiobox-blank' : 'radiobox-marked'}
                        color={activeArea ? palette.textMuted : palette.accent}
                    />
                }
                onPress={() => dispatch(areaActivated(undefined))}
            />
            {areas.length === 0 ? (
                <StateMessage
                    icon="vector-polygon"
                    title="No saved areas yet"
                    message="Draw a circle or a polygon around where you play, to scan it from anywhere and get alerts for it."
                />
            ) : (
                <TitledGroup title="Saved" note={String(areas.length)}>
                    {areas.map(area => (
                        <AreaCard
                            key={area.id}
                            title={area.name}
                            subtitle={describeShape(area, units)}
                            isActive={area.active}
                            leading={
                                <ShapeThumbnail
                                    points={getOutline(area)}
                                    isClosed
                                />
                            }
                            action={
                                <RoundButton
                                    icon="dots-vertical"
                                    label={`Options for ${area.name}`}
                                    color={palette.textMuted}
                                    onPress={() => setMenuAreaId(area.id)}
                                />
                            }
                            onPress={() => dispatch(areaActivated(area.id))}
                        />
                    ))}
                </TitledGroup>
            )}
            {menuArea && (
                <AreaOptionsSheet
                    area={menuArea}
                    onClose={() => setMenuAreaId(undefined)}
                />
            )}
        </ScreenFrame>
    )
}

const styles = StyleSheet.create({
    newButton: { alignSelf: 'flex-end', minWidth: 140 },
})

export default ScanAreasScreen
