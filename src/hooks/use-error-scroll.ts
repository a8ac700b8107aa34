import { Keyboard, type ScrollView, type View } from 'react-native'
import { type RefObject, useEffect, useRef, useState } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

const TOP_MARGIN = 8

export interface ErrorScroll {
    scrollRef: RefObject<ScrollView | null>
    /** For a view at the top of the scroll view's content that contains the fields. */
    contentRef: RefObject<View | null>
    fieldViews: Map<string, View | null>
    scrollToField: (name: string) => void
}

/** Scrolls after the next render, so that the field's error message is part of the layout. */
export const useErrorScroll = (): ErrorScroll => {
    const scrollRef = useRef<ScrollView>(null)
    const contentRef = useRef<View>(null)
    const [fieldViews] = useState(() => new Map<string, View | null>())
    const [request, setRequest] = useState<{ name: string }>()
    const isMotionReduced = useReducedMotion()

    useEffect(() => {
        if (!request || !contentRef.current) return
        Keyboard.dismiss()
        fieldViews
            .get(request.name)
            ?.measureLayout(contentRef.current, (_x, y) =>
                scrollRef.current?.scrollTo({
                    y: y - TOP_MARGIN,
                    animated: !isMotionReduced,
                }),
            )
    }, [request, fieldViews, isMotionReduced])

    return {
        scrollRef,
        contentRef,
        fieldViews,
        scrollToField: name => setRequest({ name }),
    }
}
