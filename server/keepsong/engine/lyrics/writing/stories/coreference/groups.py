"""Detection of a "they" that stands for several people."""

from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.coreference.antecedents import Antecedent
from keepsong.engine.lyrics.writing.stories.coreference.discourse import PRONOUN_GENDERS, Discourse
from keepsong.engine.lyrics.writing.stories.recipients.relationships import Gender

CONCESSIONS = frozenset({"even when", "even if", "even though"})


def is_group_reference(candidate: Antecedent, discourse: Discourse) -> bool:
    """Return True for "they" after "my parents", unless it already stood for the recipient."""
    pronouns = (leaf for leaf in discourse.leaves if leaf.key in PRONOUN_GENDERS)
    is_group = candidate.gender is Gender.NEUTRAL and candidate.is_animate
    is_people_in_sentence = (
        candidate.noun.key == "people" and candidate.noun in discourse.sentence_leaves
    )
    is_established = discourse.mentions_recipient(pronouns) or discourse.recipient.is_plural
    return is_group and (is_people_in_sentence or not is_established)


def is_joint_reference(pronoun: Node, discourse: Discourse) -> bool:
    """Return whether pronoun stands for the recipient together with a third party."""
    next_key = discourse.get_next_key(pronoun)
    # As in "I saw them dancing".
    is_agent = pronoun.key == "them" and next_key.endswith(("ing", "together"))
    is_generic = next_key in ("say", "let", "call")
    if is_generic or not (is_agent or pronoun.key in ("they", "their", "themselves")):
        return False
    companions = {other.noun for other in discourse.antecedents if other.is_animate}
    conjuncts = (leaf for leaf in discourse.leaves if leaf.find_role("Conjunct", "Partner"))
    if discourse.mentions_recipient(conjuncts):  # "Him and Marco took Dad's truck"
        return any(noun.find_ancestor("Conjunct") for noun in companions)
    is_omitted_subject = (
        pronoun.find_root().symbol == "Verb.s" and "with" in pronoun.find_root().keys
    )
    has_gender = any(other.gender for other in discourse.antecedents)
    includes_recipient = discourse.has_mentioned_recipient or (is_omitted_subject and has_gender)
    return len(companions) == 1 and includes_recipient


def excludes_group(pronoun: Node, group: Antecedent, discourse: Discourse) -> bool:
    """Return True for "people who get them" and "helps people even when their voice shakes"."""
    keys = [leaf.key for leaf in discourse.list_leaves_after(group.mention)]
    if pronoun.key == "them":
        return keys[:1] in (["who"], ["that"]) and pronoun.find_ancestor("Relative") is not None
    owns_plural = discourse.get_next_key(pronoun).endswith("s")
    return pronoun.key == "their" and " ".join(keys[-2:]) in CONCESSIONS and not owns_plural
