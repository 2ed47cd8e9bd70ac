import { screen } from "@testing-library/react-native";
import { buildDatabase, buildStepSet } from "@/test/helpers/builders";
import { pressButton, typeText } from "@/test/helpers/interactions";
import { openSaveView, swipeStepSetRow } from "@/test/helpers/savedSteps";

describe("check 7: rename and delete a set", () => {
    beforeEach(async () => {
        await openSaveView({
            database: buildDatabase({ stepSets: [buildStepSet("Bedtime"), buildStepSet("School")] }),
        });
        await swipeStepSetRow("School, 0 cards");
    });

    it("lists a swiped and renamed set under its new name", async () => {
        await pressButton("Rename");
        await typeText("Name", "Morning");
        await pressButton("Save");
        expect(screen.getByRole("button", { name: "Morning, 0 cards" })).toBeOnTheScreen();
    });

    it("removes a swiped and deleted set from the list", async () => {
        await pressButton("Delete");
        await pressButton("Delete");
        expect(screen.getByRole("button", { name: /, 0 cards$/ })).toHaveAccessibleName("Bedtime, 0 cards");
    });
});
