"""Grammatical relations in parse trees."""

from keepsong.engine.lyrics.writing.parsing.tree import Node

CLAUSE_LABELS = ("Clause", "GapClause", "Question")
VERB_PHRASE_LABELS = ("Verb", "Gap")
NOUN_PHRASE_LABELS = ("Noun", "Nominal", "Mass", "Undetermined", "Name")
HEAD_CATEGORIES = ("NOUN", "MASS", "NAME", "RECIPIENT", "SUBJECT", "PRONOUN")


def find_main_clause(node: Node) -> Node | None:
    """Return the clause under any "that" or opening adverbial, or None for a fragment."""
    if node.label in (*CLAUSE_LABELS, "Content") and (inner_clause := node.find_child("Clause")):
        return find_main_clause(inner_clause)
    return node if node.label in CLAUSE_LABELS else None


def find_subject(node: Node) -> Node | None:
    """Return the subject of the innermost clause that is or contains node."""
    clause = find_main_clause(node) or node.find_ancestor(*CLAUSE_LABELS)
    main_clause = find_main_clause(clause) if clause else None
    return main_clause.find_child("Subject") if main_clause else None


def list_head_verbs(node: Node) -> list[Node]:
    """Return the first verb of each conjunct of a clause or a verb phrase."""
    node = find_main_clause(node) or node
    for child in node.children:
        if child.form and not child.children and child.label != "SUBJECT":
            return [child]
    phrases = [child for child in node.children if child.label in VERB_PHRASE_LABELS]
    return [verb for phrase in phrases for verb in list_head_verbs(phrase)]


def list_enclosing_verbs(leaf: Node) -> list[Node]:
    """Return the head verbs of the innermost clause or fragment that contains leaf."""
    return list_head_verbs(leaf.find_ancestor(*CLAUSE_LABELS) or leaf.find_root())


def find_head_noun(node: Node) -> Node | None:
    """Return the head word of a noun phrase, or None for a list, a number or a gerund."""
    if node.label in HEAD_CATEGORIES:
        return node
    child = node.find_child(*NOUN_PHRASE_LABELS, *HEAD_CATEGORIES)
    return find_head_noun(child) if child else None


def find_noun_function(leaf: Node) -> Node | None:
    """Return the node that contains the whole noun phrase of leaf, such as a Subject or Object."""
    return next(
        (node for node in leaf.list_ancestors() if node.label not in NOUN_PHRASE_LABELS), None
    )


def list_items(node: Node) -> list[Node]:
    """Return the items of a list such as "tea, cats and naps"; any other phrase is one item."""
    if node.label == "Item":
        return list_items(node.children[0])
    if node.label == "List" or (node.label == "Noun" and node.find_child("List")):
        parts = [child for child in node.children if child.label in ("Item", "List")]
        return [item for part in parts for item in list_items(part)]
    return [node]


def list_conjuncts(phrase: Node) -> list[Node]:
    """Return the coordinated parts of phrase, with the Joint and COMMA nodes between them."""
    if [child.label for child in phrase.children[::2]] != [phrase.label] * 2:
        return [phrase]
    first, joint, last = phrase.children
    return [*list_conjuncts(first), joint, *list_conjuncts(last)]
