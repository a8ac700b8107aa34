import React from 'react'
import type { RootScreenProps } from '../../types/navigation'
import ScreenFrame from '../../components/molecules/ScreenFrame'

const PrivacyScreen: React.FC<RootScreenProps<'Privacy'>> = ({
    navigation,
}) => <ScreenFrame title="What Tallgrass stores" onBack={navigation.goBack} />

export default PrivacyScreen
