import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useMemo, useState, type ReactElement } from "react";
import { FormProvider, useForm, type FieldErrors } from "react-hook-form";

import { Button, ErrorNotice, KEYPADS, LeaveQuestion, Notice, Screen } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useNow } from "@/hooks/useNow";
import { useDevice } from "@/hooks/useServices";
import { TEXT_LIMITS } from "@/protocol/limits";
import type { PersonFields } from "@/protocol/person";
import { personText, personTextSchema, type PersonText } from "@/utils/forms/personText";

import { checkLists, firstWrongField } from "../formErrors";
import { EmailLines, HandleLines, PhoneLines } from "./ContactLines";
import { BirthdayFields, MetDateField, PlainField } from "./SingleFields";
import { TagsField } from "./TagsField";

export interface EditJob {
  title: string;
  subtitle: string;
  /** Shown above the form. */
  notice?: string;
  /** The box that has the cursor when the form opens. */
  focus?: "firstName" | "howMet";
  /** What the form is filled with. */
  start: PersonFields;
  /** Gives the id of the person that it saved. */
  save(fields: PersonFields): Promise<string>;
}

export function PersonForm({ job }: { job: EditJob }): ReactElement {
  const navigation = useNavigation();
  const { region } = useDevice().locale;
  const now = useNow();
  const resolver = useMemo(
    () => zodResolver(personTextSchema(job.start, region, now).superRefine(checkLists)),
    [job, region, now],
  );
  const form = useForm({ defaultValues: personText(job.start), resolver, shouldFocusError: false });
  const { isDirty } = form.formState;

  const [savedId, setSavedId] = useState<string>();
  const save = useAction(async (fields: PersonFields) => setSavedId(await job.save(fields)), {
    leavesScreen: true,
  });

  // In an effect, so that the question about unsaved changes has been stood down first.
  useEffect(() => {
    if (savedId) navigation.dispatch(StackActions.popTo("PersonDetail", { personId: savedId }));
  }, [navigation, savedId]);

  function focusError(errors: FieldErrors<PersonText>): void {
    const name = firstWrongField(form.getValues(), errors);
    if (name) form.setFocus(name);
  }

  const footer = (
    <>
      <ErrorNotice message={save.error} />
      <Button label="Save" busy={save.busy} onPress={form.handleSubmit(save.run, focusError)} />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen back title={job.title} subtitle={job.subtitle} footer={footer}>
        {!!job.notice && <Notice icon="git-merge-outline" message={job.notice} />}
        <PlainField
          autoFocus={job.focus === "firstName"}
          name="firstName"
          label="First name"
          next="lastName"
          {...KEYPADS.name}
        />
        <PlainField name="lastName" label="Last name" next="howMet" {...KEYPADS.name} />
        <PlainField
          wraps
          autoFocus={job.focus === "howMet"}
          name="howMet"
          label="How you met"
          placeholder="A line that will bring it back"
          limit={TEXT_LIMITS.howMet}
          next="metPlace"
        />
        <PlainField name="metPlace" label="Where you met" />
        <MetDateField now={now} />
        <PhoneLines />
        <EmailLines />
        <HandleLines />
        <PlainField name="city" label="City" {...KEYPADS.name} />
        <BirthdayFields />
        <TagsField />
        <PlainField name="notes" label="Notes" multiline limit={TEXT_LIMITS.notes} />
      </Screen>
      <LeaveQuestion unsaved={isDirty && !savedId} />
    </FormProvider>
  );
}
