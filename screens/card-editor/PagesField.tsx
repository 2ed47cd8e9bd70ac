import { memo, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/icon/Icon";
import { FormGroup } from "@/components/list/FormGroup";
import { ListRow } from "@/components/list/ListRow";
import { AppText } from "@/components/text/AppText";
import { useDatabase } from "@/hooks/useStores";
import type { CardFormControl } from "./useCardForm";

const COLLAPSED_PAGE_COUNT = 8;

/** A long list starts collapsed to its first pages and those that hold the card. */
export const PagesField = memo(function PagesField({ control }: { control: CardFormControl }) {
    const { t } = useTranslation();
    const pages = useDatabase((database) => database.pages);
    const { value: pageIds, onChange: setPageIds } = useController({ control, name: "pageIds" }).field;
    const [initialPageIds] = useState(pageIds);
    const [isExpanded, setIsExpanded] = useState(false);
    const visiblePages = pages.filter(
        (page, index) => isExpanded || index < COLLAPSED_PAGE_COUNT || initialPageIds.includes(page.id),
    );

    return (
        <View className="gap-1">
            <FormGroup title={t("common.pages")}>
                {visiblePages.map((page) => {
                    const isChecked = pageIds.includes(page.id);
                    return (
                        <ListRow
                            key={page.id}
                            role="checkbox"
                            aria-checked={isChecked}
                            label={page.name}
                            leading={
                                isChecked ? (
                                    <Icon name="checkbox" />
                                ) : (
                                    <Icon name="square-outline" color="secondaryText" />
                                )
                            }
                            onPress={() =>
                                setPageIds(isChecked ? pageIds.filter((id) => id !== page.id) : [...pageIds, page.id])
                            }
                        />
                    );
                })}
                {visiblePages.length < pages.length && (
                    <ListRow
                        label={t("cardEditor.showAllPages", { pageCount: pages.length })}
                        labelColor="accent"
                        leading={<Icon name="chevron-down" />}
                        onPress={() => setIsExpanded(true)}
                    />
                )}
            </FormGroup>
            {pageIds.length === 0 && (
                <AppText variant="footnote" color="secondaryText" className="px-4">
                    {t("cardEditor.unfiledHint")}
                </AppText>
            )}
        </View>
    );
});
